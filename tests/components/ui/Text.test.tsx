import { render, screen } from '@testing-library/react-native';

import { Text } from '../../../src/components/ui/Text';

test('a line-limited right-to-left name is aligned left', async () => {
  await render(<Text numberOfLines={1}>جسر</Text>);

  expect(screen.getByText('جسر')).toHaveStyle({ textAlign: 'left' });
});

test('a line-limited name can still be centred', async () => {
  await render(
    <Text numberOfLines={1} className="text-center">
      Studio
    </Text>,
  );

  expect(screen.getByText('Studio')).toHaveStyle({ textAlign: 'center' });
});
