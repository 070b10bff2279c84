import { View } from 'react-native';

import type { ComposerDraft } from '../../services/composer/composerDraft';
import {
  hasRemovableSource,
  isInspected,
  type DraftPhoto,
} from '../../services/composer/draftPhoto';
import type { Account } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';
import { ExpiredAccountBanner } from '../accounts/ExpiredAccountBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { StagingProgressView } from './StagingProgressView';

type ComposerFooterProps = {
  draft: ComposerDraft;
  photos: DraftPhoto[];
  account: Account;
  isStaging: boolean;
  error: string | null;
  onSubmit: () => void;
};

export function ComposerFooter(props: ComposerFooterProps) {
  const { draft, photos, account, isStaging, error, onSubmit } = props;
  return (
    <View className="gap-2 border-t border-border px-4 py-3">
      <ExpiredAccountBanner
        accountId={account.id}
        message={`Uploads to ${account.displayName} wait until you sign in.`}
      />
      {error && <Banner tone="danger" message={error} />}
      {isStaging ? (
        <StagingProgressView draft={draft} hasRemovableSource={hasRemovableSource(photos)} />
      ) : (
        <Button
          label={`Upload ${formatCount(photos.length, 'photo')}`}
          // Until a file is read, the form shows neither its location nor its warnings.
          isDisabled={!photos.every(isInspected)}
          onPress={onSubmit}
        />
      )}
    </View>
  );
}
