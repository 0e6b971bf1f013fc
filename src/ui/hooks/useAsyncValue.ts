import { useEffect, useState } from 'react';

type AsyncValue<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

/** Calls `loadValue` whenever its identity changes. The last result stays until the next arrives. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [result, setResult] = useState<AsyncValue<Value>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result;
}
