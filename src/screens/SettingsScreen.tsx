import { useState } from 'react';
import { StyleSheet } from 'react-native';

import appConfig from '../../app.json';
import { AppText } from '../components/common/AppText';
import { ErrorBanner } from '../components/common/ErrorBanner';
import { Screen } from '../components/common/Screen';
import { ScreenBody, ScreenHeader } from '../components/common/ScreenSections';
import { SectionTitle } from '../components/common/SectionTitle';
import { Skeleton } from '../components/common/Skeleton';
import { ColouringDefaultsCard } from '../components/settings/ColouringDefaultsCard';
import { DefaultPaletteSheet } from '../components/settings/DefaultPaletteSheet';
import { DeleteAllDataButton } from '../components/settings/DeleteAllDataButton';
import { PrivacyCard } from '../components/settings/PrivacyCard';
import { useSettings } from '../hooks/queries/settingsQueries';

export function SettingsScreen() {
  const { data: settings, isPending, isError, refetch } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      sheet={
        isSheetOpen &&
        settings && <DefaultPaletteSheet paletteId={settings.defaultPaletteId} onClosed={() => setIsSheetOpen(false)} />
      }
    >
      <ScreenHeader />
      <ScreenBody>
        <AppText role="heading" variant="title">
          Settings
        </AppText>
        <SectionTitle>Colouring</SectionTitle>
        {isPending && <Skeleton style={styles.skeleton} />}
        {isError && <ErrorBanner message="Couldn't read your settings" onRetry={() => void refetch()} />}
        {settings && <ColouringDefaultsCard settings={settings} onChoosePalette={() => setIsSheetOpen(true)} />}
        <SectionTitle>Your data</SectionTitle>
        <PrivacyCard />
        <DeleteAllDataButton />
        <AppText variant="caption" colour="textMuted" isCentred>
          Tinge {appConfig.expo.version}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 160 },
});
