import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { usualUnitId } from '../../../../domain/plan/suggestions';
import type { Shift, Task } from '../../../../domain/records';
import { isWorkFixed, outageOf } from '../../../../domain/rules/assignment';
import { ACTIVITIES, MEASURES } from '../../../../domain/vocabulary';
import { Callout } from '../../../components/feedback/Callout';
import { optionsOf, PRIORITY_OPTIONS } from '../../../components/form/options';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { withForm } from '../../../components/form/useAppForm';
import { HStack } from '../../../components/layout/HStack';
import { Stretch } from '../../../components/Stretch';
import { useNow } from '../../../hooks/useNow';
import { useRecords } from '../../../hooks/useRecords';
import { BLANK_TASK, suggestionFor } from './taskValues';
import { useTaskChoices } from './useTaskChoices';

export const TaskFields = withForm({
  defaultValues: BLANK_TASK,
  onSubmitMeta: { another: false },
  props: {} as { shift: Shift; task: Task | undefined },
  render: function TaskFields({ form, shift, task }): ReactElement {
    const records = useRecords((all) => all);
    const now = useNow();
    const { activity, unit, equipmentId } = useStore(form.store, (state) => state.values);
    const { places, operators, units } = useTaskChoices(shift, activity, task);
    const fixed = task && isWorkFixed(shift, task);
    const outage = shift.state !== 'closed' && outageOf(records, equipmentId);

    /** Fills in what follows from the place and activity, but never over the planner's own entry. */
    function suggest(): void {
      const { values } = form.state;
      const chosen = form.getFieldMeta('activity')?.isDirty ? values.activity : undefined;
      if (task && !chosen) return;
      const suggestion = suggestionFor(records, { shift, now, placeId: values.placeId, chosen });
      // 250 is no suggestion once tonnes have become loads.
      if (form.getFieldMeta('unit')?.isDirty && values.unit !== suggestion.unit) suggestion.targetQty = '';
      for (const name of ['activity', 'unit', 'targetQty', 'countsAsAdvance'] as const) {
        if (form.getFieldMeta(name)?.isDirty) continue;
        form.setFieldValue(name, suggestion[name], { dontUpdateMeta: true, dontRunListeners: true });
      }
    }

    function suggestUnit({ value: operatorId }: { value?: string | null }): void {
      if (task || !operatorId || form.getFieldMeta('equipmentId')?.isDirty) return;
      form.setFieldValue('equipmentId', usualUnitId(records, operatorId, activity), { dontUpdateMeta: true });
    }

    return (
      <>
        {fixed ? (
          <form.AppField name="targetQty">
            {(field) => (
              <field.Number
                label="Target"
                suffix={unit}
                hint="For other work or another place, cancel this task and add a new one"
              />
            )}
          </form.AppField>
        ) : (
          <>
            <form.AppField name="placeId" listeners={{ onChange: suggest }}>
              {(field) => <field.Chooser label="Place" choices={places} />}
            </form.AppField>
            <form.AppField name="activity" listeners={{ onChange: suggest }}>
              {(field) => <field.Picker label="Activity" options={optionsOf(ACTIVITIES)} />}
            </form.AppField>
            <HStack wrap gap={12} align="flex-start">
              <Stretch from={130}>
                <form.AppField name="targetQty">{(field) => <field.Number label="Target" />}</form.AppField>
              </Stretch>
              <Stretch from={130}>
                <form.AppField name="unit" listeners={{ onChange: suggest }}>
                  {(field) => <field.Picker label="Measured in" options={optionsOf(MEASURES)} />}
                </form.AppField>
              </Stretch>
            </HStack>
          </>
        )}
        <form.AppField name="countsAsAdvance">
          {(field) =>
            unit === 'm' && (
              <SwitchRow
                label="Counts as advance"
                description="Count a round’s metres once: on its drill or on its blast"
                value={field.state.value ?? false}
                onChange={field.handleChange}
              />
            )
          }
        </form.AppField>
        <form.AppField name="operatorId" listeners={{ onChange: suggestUnit }}>
          {(field) => (
            <field.Chooser
              label="Operator"
              hint={operators.length === 0 ? 'A Manager invites operators in Mine Setup' : undefined}
              choices={operators}
              noneLabel="No operator yet"
            />
          )}
        </form.AppField>
        <form.AppField name="equipmentId">
          {(field) => <field.Chooser label="Unit" choices={units} noneLabel="No unit" />}
        </form.AppField>
        {!!outage && (
          <Callout tone="ochre" title={outage} message="Choose another, or confirm this one when asked." />
        )}
        <form.AppField name="priority">
          {(field) => <field.Chips label="Priority" hint="1 is done first" options={PRIORITY_OPTIONS} />}
        </form.AppField>
      </>
    );
  },
});
