import { act, screen } from '@testing-library/react-native';

import { createPaintOutput } from '../../../testing/modelOutputs/paint';
import { openCapture } from '../../../testing/photoCapture';
import { pressButton } from '../../../testing/renderApp';

describe('a paint report whose second photo is still being analysed', () => {
  let finishSecondPhoto;

  beforeEach(async () => {
    const secondOutput = new Promise((resolve) => {
      finishSecondPhoto = () => resolve(createPaintOutput());
    });
    const run = jest
      .fn()
      .mockResolvedValueOnce(createPaintOutput({ findings: [{ kind: 'dent' }] }))
      .mockReturnValueOnce(secondOutput);
    await openCapture(/Check paint/, {
      prepare: ({ modelRuntime }) =>
        jest.spyOn(modelRuntime, 'loadModel').mockResolvedValue({ run }),
    });
    await pressButton('Take photo');
    await pressButton('Take photo');
    await pressButton('Analyse 2 photos');
  });

  it('counts the finished photos', async () => {
    expect(await screen.findByText('1 of 2 photos analysed')).toBeOnTheScreen();
  });

  it('shows the first photo with its finding', async () => {
    await screen.findByText('1 of 2 photos analysed');

    expect(screen.getByRole('img', { name: 'Front · Dent' })).toBeOnTheScreen();
  });

  it('gives the verdict once the last photo has its result', async () => {
    await act(async () => finishSecondPhoto());

    expect(await screen.findByRole('heading', { name: '1 dent' })).toBeOnTheScreen();
  });
});
