import { revalidateLogic } from '@tanstack/react-form';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { dateRangeSchema, type DateRange } from '../../../../domain/figures/dateRange';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useAppForm } from '../../../components/useAppForm';
import { space } from '../../../theme/theme';

interface RangeSheetProps {
  range: DateRange;
  onChoose: (range: DateRange) => void;
  onClose: () => void;
}

function NoCalendar(): ReactElement {
  return <ErrorState title="The calendar did not download" message="Type the dates instead." />;
}

// Paper is large, and only this calendar uses it.
const RangeCalendar = lazy(() =>
  import('./RangeCalendar').then(
    (module) => ({ default: module.RangeCalendar }),
    () => ({ default: NoCalendar }),
  ),
);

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
      <Row wrap gap={12} align="flex-start">
        {FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.field}>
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
          </View>
        ))}
      </Row>
      <View style={styles.calendar}>
        <Suspense fallback={<LoadingState label="Loading the calendar" />}>
          <form.Subscribe selector={(state) => state.values}>
            {(values) => <RangeCalendar range={values} onChange={pick} />}
          </form.Subscribe>
        </Suspense>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 130 },
  // A week of days needs the whole width of the narrowest phone.
  calendar: { height: 380, marginHorizontal: -space[16], marginBottom: -space[16] },
});
