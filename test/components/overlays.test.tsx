import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';

import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { OverlayHost } from '@/components/Overlay';

import { renderInApp } from './renderInApp';

const Stack = createNativeStackNavigator();

function SampleStack({ hiddenContent, children }: { hiddenContent?: ReactNode; children?: ReactNode }) {
  return (
    <NavigationContainer initialState={{ routes: [{ name: 'Hidden' }, { name: 'Visible' }] }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Hidden">{() => hiddenContent}</Stack.Screen>
          <Stack.Screen name="Visible">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

function SampleDialogs({ titles }: { titles: string[] }) {
  return (
    <SampleStack>
      {titles.map((title) => (
        <Dialog key={title} title={title} message="Message" onClose={jest.fn()}>
          <TextInput aria-label="Field" />
        </Dialog>
      ))}
    </SampleStack>
  );
}

afterEach(() => jest.clearAllMocks());

describe('an overlay', () => {
  it('does not inherit the state of the overlay that it replaces', async () => {
    await renderInApp(<SampleDialogs titles={['First']} />);
    fireEvent.changeText(screen.getByLabelText('Field'), 'typed text');

    screen.rerender(<SampleDialogs titles={['Second']} />);

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('');
  });

  it('hides the overlay below it from screen readers', async () => {
    await renderInApp(<SampleDialogs titles={['First', 'Second']} />);

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  it('exposes the overlay below it after closing', async () => {
    await renderInApp(<SampleDialogs titles={['First', 'Second']} />);

    screen.rerender(<SampleDialogs titles={['First']} />);

    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  it('moves the screen reader to its title', async () => {
    const { screenReader } = await renderInApp(<SampleDialogs titles={['First']} />);

    await waitFor(() => expect(screenReader.focusView).toHaveBeenCalled());

    expect(screenReader.focusView.mock.calls.map(([view]) => view.props.children)).toEqual(['First']);
  });

  it('dismisses a keyboard that would cover it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderInApp(<SampleDialogs titles={['First']} />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('a banner', () => {
  it('is announced only on the visible screen', async () => {
    await renderInApp(
      <SampleStack hiddenContent={<Banner message="Hidden notice" />}>
        <Banner message="Visible notice" />
      </SampleStack>,
    );

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Visible notice']]);
  });
});
