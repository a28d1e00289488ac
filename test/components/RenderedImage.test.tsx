import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { RenderedImage } from '@/components/RenderedImage';

import { renderInApp } from './renderInApp';

jest.unmock('@/components/RenderedImage');

let renderedKeys: string[];

beforeEach(() => {
  renderedKeys = [];
});

function SampleImage({ cacheKey }: { cacheKey: string }) {
  function renderDataUri() {
    renderedKeys.push(cacheKey);
    if (cacheKey === 'failing') throw new Error('Simulated render error');
    return `data:${cacheKey}`;
  }
  return <RenderedImage cacheKey={cacheKey} renderDataUri={renderDataUri} style={null} />;
}

function listImageUris(): (string | undefined)[] {
  return screen.UNSAFE_getAllByType(Image).map((image) => image.props.source?.uri);
}

function waitForImageUris(expectedUris: (string | undefined)[]): Promise<void> {
  return waitFor(() => expect(listImageUris()).toEqual(expectedUris));
}

describe('RenderedImage', () => {
  it('renders once for two images with the same cacheKey', async () => {
    await renderInApp(
      <>
        <SampleImage cacheKey="moon" />
        <SampleImage cacheKey="moon" />
      </>,
    );

    await waitForImageUris(['data:moon', 'data:moon']);

    expect(renderedKeys).toEqual(['moon']);
  });

  it('removes the previous image as soon as cacheKey changes', async () => {
    await renderInApp(<SampleImage cacheKey="default" />);
    await waitForImageUris(['data:default']);

    screen.rerender(<SampleImage cacheKey="night" />);

    expect(listImageUris()).toEqual([undefined]);
  });

  it('skips a queued render whose cacheKey was replaced', async () => {
    await renderInApp(
      <>
        <SampleImage cacheKey="first" />
        <SampleImage cacheKey="replaced" />
      </>,
    );

    screen.rerender(
      <>
        <SampleImage cacheKey="first" />
        <SampleImage cacheKey="second" />
      </>,
    );
    await waitForImageUris(['data:first', 'data:second']);

    expect(renderedKeys).toEqual(['first', 'second']);
  });

  it('renders the next image after a failed one', async () => {
    await renderInApp(
      <>
        <SampleImage cacheKey="failing" />
        <SampleImage cacheKey="moon" />
      </>,
    );

    await waitFor(() => expect(listImageUris()).toEqual([undefined, 'data:moon']));
  });
});
