// The earlier versions of a private note.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { LoadingState } from '../components/common/EmptyState';
import { InlineBanner } from '../components/common/InlineBanner';
import { VersionHistory } from '../components/favorites/VersionHistory';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { NoteVersion } from '../domain/favorite/favorite';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsOnline } from '../hooks/useIsOnline';
import type { ScreenProps } from '../types/routes';

export function NoteHistoryScreen({ route }: ScreenProps<'NoteHistory'>): ReactNode {
  const { favoriteId } = route.params;
  const { t } = useAppTranslation();
  const { favorites } = useAccountClient();
  const { pushDetail } = useAppNavigation();
  const isOnline = useIsOnline();
  const [history, setHistory] = useState<{ versions: NoteVersion[]; isComplete: boolean }>();
  useEffect(() => void favorites.history.listVersions(favoriteId).then(setHistory), [favorites, favoriteId, isOnline]);

  async function restoreVersion(version: NoteVersion): Promise<void> {
    await favorites.replaceNote(favoriteId, version);
    pushDetail('NoteEditor', { favoriteId });
  }

  return (
    <DetailScreenLayout title={t('favorites.history.title')}>
      {history?.isComplete === false && (
        <View style={styles.banner}>
          <InlineBanner icon="cloud-offline-outline" text={t('favorites.history.offline')} />
        </View>
      )}
      {history ? <VersionHistory versions={history.versions} onRestore={restoreVersion} /> : <LoadingState />}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: 8 } });
