import { ScrollView, View } from 'react-native';

import { useComposerDraft } from '../../hooks/composer/useComposerDraft';
import { useComposerForm } from '../../hooks/composer/useComposerForm';
import { usePhotoPicking } from '../../hooks/composer/usePhotoPicking';
import { useSubmitDraft } from '../../hooks/composer/useSubmitDraft';
import type { UploadTarget } from '../../hooks/composer/useUploadTargets';
import { useDiscardGuard } from '../../hooks/metadata/useDiscardGuard';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { AccountPicker } from '../accounts/AccountPicker';
import { DiscardSheet } from '../metadata/DiscardSheet';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BatchFields } from './BatchFields';
import { ComposerFooter } from './ComposerFooter';
import { DraftPhotos } from './DraftPhotos';
import { PickingSheets } from './PickingSheets';
import { SourceChooser } from './SourceChooser';

type ComposerProps = { targets: [UploadTarget, ...UploadTarget[]]; onClose: () => void };

export function Composer({ targets, onClose }: ComposerProps) {
  const { draft, photos, isStaging } = useComposerDraft();
  const composer = useComposerForm(targets);
  const picking = usePhotoPicking(draft);
  const guard = useDiscardGuard(photos.length > 0 || composer.form.formState.isDirty);
  const { submitDraft, error } = useSubmitDraft(draft, guard.leaveScreen);
  const keyboardHeight = useKeyboardHeight();
  const { account } = composer.target;
  // Staging uses the values from the moment of the submit, so they must not appear editable.
  const lockClassName = isStaging ? 'pointer-events-none opacity-50' : 'opacity-100';

  return (
    <View className="flex-1" style={{ paddingBottom: keyboardHeight }}>
      <ScreenHeader title="Upload" onClose={onClose}>
        <View aria-disabled={isStaging} className={`shrink ${lockClassName}`}>
          <AccountPicker
            title="Upload to"
            accounts={targets.map((target) => target.account)}
            selectedAccount={account}
            onSelect={({ id }) => composer.selectAccount(id)}
          />
        </View>
      </ScreenHeader>
      {photos.length === 0 ? (
        <SourceChooser picking={picking} />
      ) : (
        <>
          <ScrollView contentContainerClassName="px-4 pb-4" keyboardShouldPersistTaps="handled">
            <View aria-disabled={isStaging} className={`gap-3 ${lockClassName}`}>
              <DraftPhotos draft={draft} photos={photos} composer={composer} picking={picking} />
              <BatchFields composer={composer} photos={photos} />
            </View>
          </ScrollView>
          <ComposerFooter
            draft={draft}
            photos={photos}
            account={account}
            isStaging={isStaging}
            error={error}
            onSubmit={composer.handleSubmit(submitDraft)}
          />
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
