import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet } from '../../../src/components/ui/Sheet';
import { SheetHost } from '../../../src/components/ui/SheetHost';
import { Text } from '../../../src/components/ui/Text';

type PageProps = { openTitles: string[]; onClose?: () => void };

function Page({ openTitles, onClose = () => {} }: PageProps) {
  return (
    <GestureHandlerRootView>
      <SheetHost>
        <Text>Page content</Text>
        {['Lower', 'Upper'].map((title) => (
          <Sheet key={title} title={title} isOpen={openTitles.includes(title)} onClose={onClose}>
            <Text>{title} content</Text>
          </Sheet>
        ))}
      </SheetHost>
    </GestureHandlerRootView>
  );
}

test('an open sheet hides the page from screen readers', async () => {
  await render(<Page openTitles={['Lower']} />);

  await screen.findByText('Lower content');

  expect(screen.queryByText('Page content')).toBeNull();
});

test('closing the sheet returns the page to screen readers', async () => {
  await render(<Page openTitles={['Lower']} />);
  await screen.findByText('Lower content');

  await screen.rerender(<Page openTitles={[]} />);

  expect(screen.getByText('Page content')).toBeOnTheScreen();
});

test('a second sheet hides the first from screen readers', async () => {
  await render(<Page openTitles={['Lower']} />);
  await screen.findByText('Lower content');

  await screen.rerender(<Page openTitles={['Lower', 'Upper']} />);

  await screen.findByText('Upper content');
  expect(screen.queryByText('Lower content')).toBeNull();
});

test('VoiceOver’s escape gesture closes the sheet', async () => {
  const onClose = jest.fn();
  await render(<Page openTitles={['Lower']} onClose={onClose} />);

  await fireEvent(await screen.findByText('Lower content'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
