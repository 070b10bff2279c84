import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';

import { version } from '../../../package.json';
import { Banner } from '../../components/ui/Banner';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';

/** Flickr's API terms require this sentence verbatim. */
const FLICKR_NOTICE =
  'This product uses the Flickr API but is not endorsed or certified by SmugMug, Inc.';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Screen isNarrow>
      <ScreenHeader title="About" onBack={navigation.goBack} />
      <ScrollView contentContainerClassName="px-4 pb-6">
        <View className="items-center gap-1 pb-6 pt-4">
          <Image
            source={require('../../../assets/icon.png')}
            accessibilityLabel=""
            style={{ width: 88, height: 88, borderRadius: 20 }}
          />
          <Text variant="title" className="pt-2">
            Lightstack
          </Text>
          <Text variant="secondary">Version {version}</Text>
        </View>
        <Banner tone="neutral" icon="information-circle-outline" message={FLICKR_NOTICE} />
        <SectionHeader title="Your privacy" />
        <ListRow
          icon="layers-outline"
          title="Your stack stays here"
          subtitle="It is kept on this device only and is never published."
          hasDivider
        />
        <ListRow
          icon="key-outline"
          title="Your passwords stay with each service"
          subtitle="Lightstack’s server keeps an encrypted access token for each account, and deletes it when you sign out."
          hasDivider
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Your photos pass through"
          subtitle="The server holds an upload until the service has it. For cloud storage it also keeps a list of your photos and recent previews."
          hasDivider
        />
        <ListRow
          icon="eye-off-outline"
          title="No tracking"
          subtitle="Lightstack has no adverts and no analytics."
        />
      </ScrollView>
    </Screen>
  );
}
