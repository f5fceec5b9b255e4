// Loads a component's code at its first render. React.lazy would add Suspense's 300 ms reveal delay.
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

function LoadFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <EmptyState icon="cloud-offline-outline" text={t('common.errors.unreachable')}>
      <ActionButton isCompact label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const cache: { Component?: ComponentType<Props> } = {};
  const fillCache = async (): Promise<void> => void (cache.Component = await loadComponent());

  return function LazyComponent(props) {
    const [status, setStatus] = useState(cache.Component ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      fillCache().then(
        () => setStatus('loaded'),
        (error: unknown) => {
          console.warn('loadComponent failed', error);
          setStatus('failed');
        },
      );
    }, [status]);
    if (cache.Component) return <cache.Component {...props} />;
    return status === 'failed' && <LoadFailure onRetry={() => setStatus('loading')} />;
  };
}
