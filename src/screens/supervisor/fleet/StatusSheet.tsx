import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { describeUnit } from '../../../../domain/descriptions';
import type { Equipment, Shift } from '../../../../domain/records';
import { EQUIPMENT_STATUSES } from '../../../../domain/vocabulary';
import { useToast } from '../../../components/feedback/Toast';
import { optionsOf } from '../../../components/form/options';
import { SaveButtons } from '../../../components/form/SaveButtons';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { useAppForm } from '../../../components/form/useAppForm';
import { WhenField } from '../../../components/form/WhenField';
import { statusLook } from '../../../components/mine/statusLooks';
import { useClock } from '../../../hooks/useClock';
import { useMine } from '../../../hooks/useMine';
import { useNow } from '../../../hooks/useNow';
import { useSend } from '../../../hooks/useSend';
import { CutShort } from './CutShort';
import { firstValues, hasEnd, problemsOf, REASONS, statusChanges } from './statusForm';
import { UnitHistory } from './UnitHistory';
import { UnitStatus } from './UnitStatus';

interface StatusSheetProps {
  unit: Equipment;
  /** The shift on screen. */
  shift: Shift | undefined;
  onClose: () => void;
}

const STATUS_OPTIONS = optionsOf(EQUIPMENT_STATUSES).map((option) => ({
  ...option,
  icon: statusLook(option.value).icon,
}));

export function StatusSheet({ unit, shift, onClose }: StatusSheetProps): ReactElement {
  const mine = useMine();
  const now = useNow(5000);
  const clock = useClock();
  const toast = useToast();
  const { sendAll } = useSend();
  const [refusal, setRefusal] = useState<string>();
  const [defaultValues] = useState(() => firstValues(unit, shift, mine, now));

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const fields = problemsOf(value, mine, clock());
        return Object.keys(fields).length > 0 ? { fields } : undefined;
      },
    },
    listeners: { onChange: () => setRefusal(undefined) },
    async onSubmit({ value }) {
      const result = await sendAll(statusChanges(unit.id, value, mine, clock()));
      if (!result.ok) return setRefusal(result.reason);
      toast(`Status of ${unit.code} saved`);
      onClose();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const { status } = values;

  const timeField = (name: 'from' | 'to', title: string): ReactElement => (
    <form.Field name={name}>
      {({ state, handleChange }) => (
        <WhenField
          label={title}
          withDate
          mine={mine}
          now={now}
          value={state.value}
          error={state.meta.errors[0]?.message}
          onChange={handleChange}
        />
      )}
    </form.Field>
  );

  return (
    <form.AppForm>
      <form.Sheet
        title={unit.code}
        subtitle={describeUnit(unit)}
        footer={<SaveButtons refusal={refusal} onSave={() => form.handleSubmit()} />}
        onClose={onClose}
      >
        <UnitStatus unit={unit} now={now} />
        <form.AppField name="status" listeners={{ onChange: () => form.setFieldValue('reason', null) }}>
          {(field) => <field.Chips label="New status" options={STATUS_OPTIONS} />}
        </form.AppField>
        <form.AppField name="reason">
          {(field) => (
            <field.Picker
              label="Reason"
              options={REASONS[status].map((value) => ({ value, label: value }))}
            />
          )}
        </form.AppField>
        <form.AppField name="details">
          {(field) => <field.Text label="Details" placeholder="Optional" />}
        </form.AppField>
        {timeField('from', 'From')}
        {status !== 'available' && (
          <form.Field name="over">
            {({ state, handleChange }) => (
              <SwitchRow
                label="It has already ended"
                description="The unit is available again from then"
                value={state.value}
                onChange={handleChange}
              />
            )}
          </form.Field>
        )}
        {hasEnd(values) && timeField('to', 'To')}
        <CutShort unitId={unit.id} values={values} now={now} />
        <UnitHistory unitId={unit.id} now={now} />
      </form.Sheet>
    </form.AppForm>
  );
}
