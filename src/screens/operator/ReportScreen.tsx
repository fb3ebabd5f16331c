import { useFocusEffect } from '@react-navigation/native';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import * as v from 'valibot';
import { idField, noteField } from '../../../domain/fields';
import { agendaOf } from '../../../domain/operator/agenda';
import { ownReports } from '../../../domain/operator/ownReports';
import { delayCreate } from '../../../domain/payloads';
import type { DelayCategory } from '../../../domain/vocabulary';
import { Button } from '../../components/Button';
import { NotSaved } from '../../components/feedback/NotSaved';
import { useToast } from '../../components/feedback/Toast';
import { LabelledField } from '../../components/form/LabelledField';
import { useAppForm } from '../../components/form/useAppForm';
import { useAskBeforeUnload } from '../../components/form/useAskBeforeUnload';
import { Hero } from '../../components/layout/Hero';
import { HStack } from '../../components/layout/HStack';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { CanItRun } from '../../components/mine/CanItRun';
import { ReasonTiles } from '../../components/mine/ReasonTiles';
import { Sheet } from '../../components/sheets/Sheet';
import { Stretch } from '../../components/Stretch';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import { ReportList } from './report/ReportList';
import { useReportOptions } from './report/useReportOptions';
import { useSave } from './useSave';

const schema = v.object({
  category: v.pipe(v.nullable(v.string()), delayCreate.entries.category),
  equipmentId: v.nullable(idField),
  placeId: v.nullable(idField),
  note: noteField,
});

type Report = v.InferOutput<typeof delayCreate>;

function isBegun({ category, note }: v.InferInput<typeof schema>): boolean {
  return category !== null || note !== '';
}

export function ReportScreen(): ReactElement {
  const { id } = useUser();
  const now = useNow();
  const save = useSave();
  const toast = useToast();
  const scroller = useRef<ScrollView>(null);
  const reports = useRecords((records) => ownReports(records, id));
  const working = useRecords((records) => {
    const { inHand } = agendaOf(records, id, now);
    return { equipmentId: inHand?.equipmentId ?? null, placeId: inHand?.placeId ?? null };
  });
  const units = useReportOptions('equipment', working.equipmentId);
  const places = useReportOptions('place', working.placeId);
  const [breakdown, setBreakdown] = useState<{ report: Report; unitCode: string }>();
  const [refusal, setRefusal] = useState<string>();

  const form = useAppForm({
    // The form follows the task in hand until it is touched, and from then on keeps what it holds.
    defaultValues: { category: null as string | null, ...working, note: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: () => setRefusal(undefined) },
    // The field at fault may be out of view.
    onSubmitInvalid: ({ value }) => toast(v.safeParse(schema, value).issues?.[0].message ?? '', 'ochre'),
    async onSubmit({ value }) {
      const report = v.parse(schema, value);
      const unitCode = units.find((unit) => unit.value === report.equipmentId)?.label;
      Keyboard.dismiss();
      if (report.category === 'breakdown' && unitCode) setBreakdown({ report, unitCode });
      else await send(report);
    },
  });

  useAskBeforeUnload(useStore(form.store, ({ values }) => isBegun(values)));

  // A form left with nothing in it starts afresh, or it would still name the unit of hours ago.
  useFocusEffect(
    useCallback(() => {
      if (!isBegun(form.state.values)) form.reset();
      // A tapped notification can leave the tab, and Android does not bring an open sheet back.
      return () => setBreakdown(undefined);
    }, [form]),
  );

  async function send(payload: Report): Promise<void> {
    setBreakdown(undefined);
    const failure = await save([{ entity: 'delay', op: 'create', payload }]);
    setRefusal(failure);
    if (failure) return;
    form.reset();
    scroller.current?.scrollTo({ y: 0 });
  }

  const open = reports.filter(({ endAt }) => !endAt);
  const ended = reports.filter(({ endAt }) => endAt);

  return (
    <Screen
      scrollRef={scroller}
      hero={<Hero title="Report" />}
      footer={
        <>
          <NotSaved reason={refusal} />
          <Button size="glove" icon="paper-plane" label="Send report" onPress={() => form.handleSubmit()} />
        </>
      }
    >
      <ReportList title="Still open" reports={open} now={now} />
      {open.length > 0 && <SectionHeading title="New report" />}
      <HStack wrap align="flex-start">
        <Stretch from={110} share={2}>
          <form.AppField name="equipmentId">
            {(field) => <field.Picker label="Unit" placeholder="No unit" options={units} />}
          </form.AppField>
        </Stretch>
        <Stretch from={170} share={3}>
          <form.AppField name="placeId">
            {(field) => <field.Picker label="Place" placeholder="No place" options={places} />}
          </form.AppField>
        </Stretch>
      </HStack>
      <form.AppField name="category">
        {({ state, handleChange }) => (
          <LabelledField label="Reason for the delay or fault" error={state.meta.errors[0]?.message}>
            <ReasonTiles value={state.value as DelayCategory | null} onChoose={handleChange} />
          </LabelledField>
        )}
      </form.AppField>
      <form.AppField name="note">
        {(field) => <field.Text multiline label="What happened (optional)" />}
      </form.AppField>
      <ReportList title="Earlier this shift" reports={ended} now={now} />
      {breakdown && (
        <Sheet title="Breakdown" onClose={() => setBreakdown(undefined)}>
          <CanItRun
            unitCode={breakdown.unitCode}
            onAnswer={(answer) => send({ ...breakdown.report, ...answer })}
          />
        </Sheet>
      )}
    </Screen>
  );
}
