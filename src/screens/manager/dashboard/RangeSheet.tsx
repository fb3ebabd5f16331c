import { revalidateLogic } from '@tanstack/react-form';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { dateRangeSchema, type DateRange } from '../../../../domain/figures/dateRange';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { useAppForm } from '../../../components/form/useAppForm';
import { HStack } from '../../../components/layout/HStack';
import { Sheet } from '../../../components/sheets/Sheet';
import { Stretch } from '../../../components/Stretch';
import { useDownload } from '../../../hooks/useDownload';
import { space } from '../../../theme/theme';
import type * as calendar from './RangeCalendar';

interface RangeSheetProps {
  range: DateRange;
  onChoose: (range: DateRange) => void;
  onClose: () => void;
}

// Paper is large, and only this calendar uses it.
const loadCalendar = (): Promise<typeof calendar> => import('./RangeCalendar');

function CalendarOnDemand(props: ComponentProps<typeof calendar.RangeCalendar>): ReactElement {
  const { code, failed, retry } = useDownload(loadCalendar);
  if (code) return <code.RangeCalendar {...props} />;
  if (!failed) return <LoadingState label="Loading the calendar" />;
  return (
    <ErrorState title="The calendar did not download" message="Type the dates instead." onRetry={retry} />
  );
}

/** A first date alone is a range of one day. */
const schema = v.pipe(
  v.object({ from: v.pipe(v.string(), v.trim()), to: v.pipe(v.string(), v.trim()) }),
  v.transform(({ from, to }) => ({ from, to: to || from })),
  dateRangeSchema,
);

const FIELDS = [
  { name: 'from', label: 'First date' },
  { name: 'to', label: 'Last date' },
] as const;

export function RangeSheet({ range, onChoose, onClose }: RangeSheetProps): ReactElement {
  const form = useAppForm({
    defaultValues: range,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value }) {
      onChoose(v.parse(schema, value));
      onClose();
    },
  });
  const submit = (): void => void form.handleSubmit();

  function pick({ from, to }: DateRange): void {
    form.setFieldValue('from', from);
    form.setFieldValue('to', to);
  }

  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Show these dates" onPress={submit} />}
    >
      <HStack wrap gap={12} align="flex-start">
        {FIELDS.map(({ name, label }) => (
          <Stretch key={name} from={130}>
            <form.AppField name={name}>
              {(field) => (
                <field.Text
                  label={label}
                  placeholder="YYYY-MM-DD"
                  autoCorrect={false}
                  onSubmitEditing={submit}
                />
              )}
            </form.AppField>
          </Stretch>
        ))}
      </HStack>
      <View style={styles.calendar}>
        <form.Subscribe selector={(state) => state.values}>
          {(values) => <CalendarOnDemand range={values} onChange={pick} />}
        </form.Subscribe>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A week of days needs the whole width of the narrowest phone.
  calendar: { height: 380, marginHorizontal: -space[16], marginBottom: -space[16] },
});
