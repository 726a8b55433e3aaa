import { useTranslation } from 'react-i18next';

import type { PlaybackControls } from '@/hooks/usePlayback';

import { IconButton } from '../common/Button';

export function PlayButton({
  playback: { isPlaying, play, pause },
}: {
  playback: PlaybackControls;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="primary"
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'engine.pause' : 'engine.play')}
      onPress={isPlaying ? pause : play}
    />
  );
}
