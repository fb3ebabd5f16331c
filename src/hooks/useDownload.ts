import { useEffect, useState } from 'react';
import { useCrashReport } from './useCrashReport';

interface Download<Code> {
  code: Code | undefined;
  failed: boolean;
  retry: () => void;
}

const downloaded = new Map<() => Promise<unknown>, unknown>();

/** Code that is fetched when it is first needed. `React.lazy` would never try again after one failure. */
export function useDownload<Code>(load: () => Promise<Code>): Download<Code> {
  const report = useCrashReport();
  const [code, setCode] = useState(downloaded.get(load) as Code | undefined);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (code || failed) return;
    load().then(
      (arrived) => {
        downloaded.set(load, arrived);
        setCode(arrived);
      },
      (error: unknown) => {
        report(error, 'Downloading part of the app');
        setFailed(true);
      },
    );
  }, [load, code, failed, report]);

  return { code, failed, retry: () => setFailed(false) };
}
