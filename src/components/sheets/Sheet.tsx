import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { space, useWide } from '../../theme/theme';
import { AppText, Pinned } from '../AppText';
import { useUnsaved } from '../form/useUnsaved';
import { IconButton } from '../IconButton';
import { Divider } from '../layout/Divider';
import { FormScroll } from '../layout/FormScroll';
import { HStack } from '../layout/HStack';
import { VStack } from '../layout/VStack';
import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Open while mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  wide,
  scrollRef,
  children,
}: SheetProps): ReactElement {
  const placement = useWide() ? 'center' : 'bottom';
  const [asking, setAsking] = useState(false);
  useUnsaved(dirty);
  const close = (): void => (dirty ? setAsking(true) : onClose());
  return (
    <Overlay label={title} placement={placement} maxWidth={wide ? 840 : 560} onDismiss={close}>
      <HStack align="flex-start" style={styles.head}>
        <AppText role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={close} />
      </HStack>
      <FormScroll ref={scrollRef} contentContainerStyle={styles.body}>
        {/* It scrolls with the fields, since long names would leave them no room. */}
        {!!subtitle && (
          <AppText soft style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
        {children}
      </FormScroll>
      {!!footer && (
        <>
          <Divider />
          <VStack gap={8} style={styles.footer}>
            <Pinned>{footer}</Pinned>
          </VStack>
        </>
      )}
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space[16], paddingRight: space[8], paddingTop: space[12] },
  title: { flex: 1, paddingVertical: space[8] },
  subtitle: { marginTop: -space[8] },
  body: { gap: space[16], padding: space[16], paddingTop: space[8] },
  footer: { paddingHorizontal: space[16], paddingVertical: space[12] },
});
