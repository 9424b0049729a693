import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

type Deferred<Props> = ComponentType<Props> & { preload(): Promise<void> };

/**
 * A component whose code loads when it is first drawn, and which draws nothing until then. Not `lazy`, because
 * React holds a suspended screen back for 300 ms.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>): Deferred<Props> {
  let loaded: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    loaded ??= await load();
  }

  function DeferredComponent(props: Props): ReactNode {
    const [{ Loaded, error }, setState] = useState<{ Loaded?: ComponentType<Props>; error?: unknown }>({
      Loaded: loaded,
    });
    useEffect(() => {
      if (Loaded) return;
      preload().then(
        () => setState({ Loaded: loaded }),
        (reason: unknown) => setState({ error: reason }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  }

  return Object.assign(DeferredComponent, { preload });
}
