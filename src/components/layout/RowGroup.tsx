import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Divider } from './Divider';
import { SectionHeading } from './SectionHeading';
import { VStack } from './VStack';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <VStack gap={8}>
      {!!title && <SectionHeading title={title} />}
      <Card style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </VStack>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, padding: 0 } });
