import { Divider } from 'react-native-paper';

import appConfig from '../../app.json';
import AppText from '../components/AppText';
import Card from '../components/Card';
import LayoutPicker from '../components/export/LayoutPicker';
import FieldFrame from '../components/fields/FieldFrame';
import HeaderSurface from '../components/HeaderSurface';
import InfoCard from '../components/InfoCard';
import LinkRow from '../components/LinkRow';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SwitchRow from '../components/SwitchRow';
import TabTitle from '../components/TabTitle';
import TierCard from '../components/upgrade/TierCard';
import { useEntitlement, useSettings, useStores } from '../context/StoresContext';
import { resolveLayout } from '../domain/tier';
import { useFeature } from '../hooks/useFeature';
import { useLastBackupText } from '../hooks/useLastBackupText';
import { useTask } from '../hooks/useTask';

const SettingsScreen = ({ navigation }) => {
  const { settingsStore } = useStores();
  const { defaultLayout, includeSensitiveDefault } = useSettings();
  const { tier } = useEntitlement();
  const templates = useFeature('templates');
  const lastBackupText = useLastBackupText();
  const { runTask } = useTask();

  const updateSettings = (changes) => runTask(() => settingsStore.updateSettings(changes));

  const handleOpenTemplates = async () => {
    if (await templates.requestAccess()) {
      navigation.navigate('Templates');
    }
  };

  return (
    <Screen
      header={
        <HeaderSurface>
          <TabTitle title="Settings" />
        </HeaderSurface>
      }
    >
      <ScrollContent>
        <TierCard />
        <Card isList>
          <LinkRow
            icon="backup-restore"
            tone="info"
            title="Backup & Restore"
            detail={lastBackupText}
            onPress={() => navigation.navigate('Backup')}
          />
          <Divider />
          <LinkRow
            icon="bookmark-outline"
            tone="warning"
            title="Templates"
            detail="Start each trip filled in"
            isLocked={templates.isLocked}
            onPress={handleOpenTemplates}
          />
        </Card>
        <InfoCard icon="export-variant" tone="success" title="Exports">
          <FieldFrame label="Default layout">
            <LayoutPicker
              layout={resolveLayout(tier, defaultLayout)}
              onChange={(layout) => updateSettings({ defaultLayout: layout })}
            />
          </FieldFrame>
          <SwitchRow
            label="Include sensitive access notes by default"
            hint="You can still change it for each export."
            value={includeSensitiveDefault}
            onChange={(isOn) => updateSettings({ includeSensitiveDefault: isOn })}
          />
        </InfoCard>
        <InfoCard
          icon="shield-lock-outline"
          tone="neutral"
          title="Privacy"
          message="No data leaves your device unless you export. Petbrief has no account, no tracking and no cloud copy. Your packets live only on this device, so create a backup now and then."
        />
        <AppText variant="caption" color="secondaryText" isCentred>
          {`Petbrief ${appConfig.expo.version}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
