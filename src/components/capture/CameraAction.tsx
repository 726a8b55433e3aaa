import type { ComponentProps } from 'react';

import { Paragraph } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Column } from '../common/Layout';

export type CameraActionProps = ComponentProps<typeof IconButton> & { caption: string };

/** A round button beside the shutter, with one word under it. */
export function CameraAction({ caption, ...button }: CameraActionProps) {
  return (
    <Column gap={2} align="center">
      <IconButton {...button} />
      <Paragraph variant="caption" aria-hidden>
        {caption}
      </Paragraph>
    </Column>
  );
}
