import { ScrollView, View } from 'react-native';

import { useComposerDraft } from '../../hooks/composer/useComposerDraft';
import { useComposerForm } from '../../hooks/composer/useComposerForm';
import { usePhotoPicking } from '../../hooks/composer/usePhotoPicking';
import { useSubmitDraft } from '../../hooks/composer/useSubmitDraft';
import type { UploadTarget } from '../../hooks/composer/useUploadTargets';
import { useDiscardGuard } from '../../hooks/metadata/useDiscardGuard';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { formatCount } from '../../utils/formatNumber';
import { AccountPicker } from '../accounts/AccountPicker';
import { ExpiredAccountBanner } from '../accounts/ExpiredAccountBanner';
import { DiscardSheet } from '../metadata/DiscardSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BatchFields } from './BatchFields';
import { DraftPhotos } from './DraftPhotos';
import { PickingSheets } from './PickingSheets';
import { SourceChooser } from './SourceChooser';
import { StagingProgressView } from './StagingProgressView';

type ComposerProps = { targets: [UploadTarget, ...UploadTarget[]]; onClose: () => void };

export function Composer({ targets, onClose }: ComposerProps) {
  const { draft, photos, isStaging } = useComposerDraft();
  const composer = useComposerForm(targets);
  const picking = usePhotoPicking(draft);
  const guard = useDiscardGuard(photos.length > 0 || composer.form.formState.isDirty);
  const { submitDraft, error } = useSubmitDraft(draft, guard.leaveScreen);
  const keyboardHeight = useKeyboardHeight();
  const { account } = composer.target;

  return (
    <View className="flex-1" style={{ paddingBottom: keyboardHeight }}>
      <ScreenHeader title="Upload" onClose={onClose}>
        <AccountPicker
          title="Upload to"
          accounts={targets.map((target) => target.account)}
          selectedAccount={account}
          onSelect={({ id }) => composer.selectAccount(id)}
        />
      </ScreenHeader>
      {photos.length === 0 ? (
        <SourceChooser picking={picking} />
      ) : (
        <>
          <ScrollView contentContainerClassName="px-4 pb-4" keyboardShouldPersistTaps="handled">
            <View
              className={`gap-3 ${isStaging ? 'pointer-events-none opacity-50' : 'opacity-100'}`}
            >
              <DraftPhotos draft={draft} photos={photos} composer={composer} picking={picking} />
              <BatchFields composer={composer} photos={photos} />
            </View>
          </ScrollView>
          <View className="gap-2 px-4 pb-3 pt-2">
            <ExpiredAccountBanner
              accountId={account.id}
              message={`Uploads to ${account.displayName} wait until you sign in.`}
            />
            {error && <Banner tone="danger" message={error} />}
            {isStaging ? (
              <StagingProgressView
                draft={draft}
                hasRemovableSource={photos.some(({ origin }) => origin === 'files')}
              />
            ) : (
              <Button
                label={`Upload ${formatCount(photos.length, 'photo')}`}
                onPress={composer.handleSubmit(submitDraft)}
              />
            )}
          </View>
        </>
      )}
      <PickingSheets picking={picking} draft={draft} />
      <DiscardSheet
        guard={guard}
        title="Discard this upload?"
        message={
          isStaging
            ? 'Photos that are already copied will still upload.'
            : 'Your selection and what you typed won’t be kept.'
        }
      />
    </View>
  );
}
