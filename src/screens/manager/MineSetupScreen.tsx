import { useState, type ReactElement } from 'react';
import { Pinned } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { MineStep } from './setup/MineStep';
import { RecordList } from './setup/RecordList';
import { STEPS, type StepId } from './setup/steps';
import { StepTabs } from './setup/StepTabs';

export function MineSetupScreen({ navigation }: ScreenProps<'MineSetup'>): ReactElement {
  const [step, setStep] = useState<StepId>('place');
  const hasPlan = useRecords((records) => records.all('shift').some((shift) => shift.publishedAt));
  const hasPlace = useRecords((records) => records.all('place').length > 0);

  const next = STEPS[STEPS.findIndex(({ id }) => id === step) + 1];
  const wayOn = next ? (
    <Button
      kind="outline"
      icon="arrow-forward"
      label={`Next: ${next.title}`}
      onPress={() => setStep(next.id)}
    />
  ) : (
    <Button
      icon="arrow-forward"
      label="Plan a shift"
      onPress={() => navigation.popTo('Tabs', { screen: 'Plan' })}
    />
  );
  const footer = hasPlace && !hasPlan && wayOn;
  const tabs = (
    <Pinned>
      <StepTabs value={step} onChange={setStep} />
    </Pinned>
  );

  return step === 'mine' ? (
    <Screen width="full" hero={tabs} footer={footer}>
      <MineStep />
    </Screen>
  ) : (
    <Screen width="full" scroll={false} hero={tabs} footer={footer}>
      <RecordList key={step} entity={step} />
    </Screen>
  );
}
