import { useState } from 'react';
import { View } from 'react-native';

import type { ImageLoads } from '../../hooks/viewer/useImageLoads';
import type { ViewerLayout } from '../../hooks/viewer/useViewerLayout';
import { formatPosition } from '../../utils/formatPosition';
import { ShareSheet } from '../sharing/ShareSheet';
import { IconButton } from '../ui/IconButton';
import { FadeView } from './FadeView';
import { Filmstrip } from './Filmstrip';
import { OverlayBar, TopBar } from './OverlayBar';
import { PhotoCaption } from './PhotoCaption';
import type { PhotoViewerProps } from './PhotoViewer';
import { ViewerActions } from './ViewerActions';
import { ViewerMenu } from './ViewerMenu';
import { ViewerNotice } from './ViewerNotice';

type ViewerControlsProps = PhotoViewerProps & {
  layout: ViewerLayout;
  loads: ImageLoads;
  isInfoOpen: boolean;
  onToggleInfo: () => void;
};

export function ViewerControls(props: ViewerControlsProps) {
  const { source, list, photo, index, layout, isInfoOpen } = props;
  const [openSheet, setOpenSheet] = useState<'share' | 'menu' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isDocked = layout.dockWidth > 0;
  const isSingleRow = layout.canDockInfo && !layout.hasFilmstrip && !isDocked;

  return (
    <>
      <TopBar
        label={formatPosition(index, list)}
        closeLabel="Close"
        onClose={props.onClose}
        hasRightInset={!isDocked}
      >
        <IconButton
          icon="ellipsis-horizontal"
          label="More"
          variant="overlay"
          onPress={() => setOpenSheet('menu')}
        />
      </TopBar>
      <FadeView isVisible={layout.canDockInfo || !isInfoOpen}>
        <OverlayBar edge="bottom" hasScrim={!layout.hasFilmstrip} hasRightInset={!isDocked}>
          <ViewerNotice source={source} list={list} photo={photo} loads={props.loads} />
          <View pointerEvents="box-none" className={isSingleRow ? 'flex-row items-center' : ''}>
            {layout.hasFilmstrip && (
              <Filmstrip photos={list.items} index={index} onSelect={props.onIndexChange} />
            )}
            {!layout.hasFilmstrip && !isDocked && (
              <PhotoCaption photo={photo} className={`px-4 pb-1 ${isSingleRow ? 'flex-1' : ''}`} />
            )}
            <View className={isSingleRow ? 'w-[420px]' : 'w-full max-w-form self-center'}>
              <ViewerActions
                source={source}
                photo={photo}
                isInfoOpen={isInfoOpen}
                onShare={() => setOpenSheet('share')}
                onToggleInfo={props.onToggleInfo}
              />
            </View>
          </View>
        </OverlayBar>
      </FadeView>
      <ShareSheet isOpen={openSheet === 'share'} onClose={closeSheet} item={photo} />
      <ViewerMenu isOpen={openSheet === 'menu'} onClose={closeSheet} photo={photo} />
    </>
  );
}
