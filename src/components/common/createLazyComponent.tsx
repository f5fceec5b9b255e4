// Loads a component's code at its first render. React.lazy would add Suspense's 300 ms reveal delay.
import { useEffect, useState, type ComponentType, type FunctionComponent, type ReactNode } from 'react';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

function LoadFailure({ onRetry }: { onRetry(): Promise<void> }): ReactNode {
  const { t } = useAppTranslation();
  const { adapters, appShell, session } = useAppServices();

  /** Expo never requests a chunk again if the host answered it with HTML, and a newer release may have replaced it. */
  async function reloadCode(): Promise<void> {
    const isInCall = Boolean(session.store.getState().client?.calls.store.getState().call);
    if (!isInCall) await appShell.getState().reloadCode();
  }
  const retryLoad = (): Promise<void> =>
    onRetry()
      .catch(reloadCode)
      .catch((error: unknown) => adapters.reportError('reloadCode', error));

  return (
    <EmptyState icon="cloud-offline-outline" text={t('common.errors.unreachable')}>
      <ActionButton isCompact label={t('common.tryAgain')} onPress={retryLoad} />
    </EmptyState>
  );
}

type LazyComponent<Props> = FunctionComponent<Props> & {
  /** Once it has resolved, the first render has the content. */
  preloadCode(): Promise<void>;
};

export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  const cache: { Component?: ComponentType<Props> } = {};
  const fillCache = async (): Promise<void> => void (cache.Component = await loadComponent());

  function LazyComponent(props: Props): ReactNode {
    const { reportError } = useAppServices().adapters;
    const [status, setStatus] = useState(cache.Component ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      fillCache().then(
        () => setStatus('loaded'),
        (error: unknown) => {
          reportError('loadComponent', error);
          setStatus('failed');
        },
      );
    }, [status, reportError]);
    if (cache.Component) return <cache.Component {...props} />;
    return status === 'failed' && <LoadFailure onRetry={() => fillCache().then(() => setStatus('loaded'))} />;
  }
  return Object.assign(LazyComponent, { preloadCode: fillCache });
}
