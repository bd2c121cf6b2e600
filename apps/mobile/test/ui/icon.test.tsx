import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { Icon } from '../../src/ui/primitives/icon';
import { ICONS } from '../../src/ui/primitives/icons';

it('draws every icon on a 24 × 24 grid in the given colour', () => {
  for (const [name, icon] of Object.entries(ICONS)) {
    render(<Icon name={name} tintColor="#123456" />);
    expect(icon).toMatchObject({ width: 24, height: 24 });
    expect(screen.toJSON().props).toMatchObject({ vbWidth: 24, vbHeight: 24, color: '#123456' });
    expect(screen.UNSAFE_getByType(Path).props).toMatchObject({
      fill: 'currentColor',
      d: expect.stringMatching(/^m/i),
    });
  }
});
