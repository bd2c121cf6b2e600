import { createElement, useEffect, useState, type ComponentType } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../i18n';
import { Button, ErrorState, navigateBack, spacing, Spinner } from '../ui';
import { getDeferredModules, loadDeferredModules, type DeferredModules } from './module-loader';

/** An upgraded server no longer has the scripts of this page, so only a new page can continue. */
async function reloadIfServerResponds(): Promise<void> {
  const response = await fetch('/', { method: 'HEAD', cache: 'no-store' });
  if (!response.ok) throw new Error(`Page request failed: status=${response.status}`);
  location.reload();
}

interface LoadingViewProps {
  onLoad: (modules: DeferredModules) => void;
  style: StyleProp<ViewStyle>;
}

/** Appears only in a browser. */
function LoadingView({ onLoad, style }: LoadingViewProps) {
  const [status, setStatus] = useState<'loading' | 'failed' | 'retrying'>('loading');

  useEffect(() => {
    loadDeferredModules().then(onLoad, () => setStatus('failed'));
  }, [onLoad]);

  function retryLoad() {
    setStatus('retrying');
    loadDeferredModules()
      .then(onLoad, reloadIfServerResponds)
      .catch(() => setStatus('failed'));
  }

  return (
    <ScrollView style={style} contentContainerStyle={styles.content}>
      {status === 'loading' ? (
        <Spinner size="large" />
      ) : (
        <>
          <ErrorState
            title={t('shell.screenLoadFailed.title')}
            message={t('shell.screenLoadFailed.message')}
            isRetrying={status === 'retrying'}
            onRetry={retryLoad}
          />
          <Button variant="text" label={t('common.back')} onPress={() => navigateBack()} />
        </>
      )}
    </ScrollView>
  );
}

/** Returns a component that loads the deferred modules and then renders the selected one. */
export function deferComponent<Props extends object>(
  selectComponent: (modules: DeferredModules) => ComponentType<Props>,
  placeholderStyle?: StyleProp<ViewStyle>,
): ComponentType<Props> {
  return function DeferredComponent(props) {
    const [modules, setModules] = useState(getDeferredModules);
    if (modules === null) return <LoadingView onLoad={setModules} style={placeholderStyle} />;
    return createElement(selectComponent(modules), props);
  };
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
});
