import { createContext, type PropsWithChildren, use, useState } from 'react';

type RunAction = (action: () => unknown) => Promise<void>;

const RunActionContext = createContext<RunAction>(async () => {});

/** Returns the function that runs an action and shows its failure in the enclosing section. */
export function useRunAction(): RunAction {
  return use(RunActionContext);
}

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runAction: RunAction = async action => {
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(String(error));
    }
  };

  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <RunActionContext value={runAction}>{children}</RunActionContext>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
