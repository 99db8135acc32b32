import { render } from '@testing-library/react-native';

import { OptionSheet } from '@/components/ui/option-sheet';
import { ThemeProvider } from '@/contexts/theme-context';
import { RESULT_MODE_LABELS, toOptions } from '@/lib/labels';
import { pressControl } from '@test/helpers/render-app';

test('picking an option reports it and closes the sheet', async () => {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  const options = toOptions(RESULT_MODE_LABELS);
  await render(<OptionSheet label="Result" options={options} value="none" {...callbacks} />, {
    wrapper: ThemeProvider,
  });
  await pressControl('Cooperative', 'radio');
  expect(callbacks.onChange).toHaveBeenCalledWith('coop');
  expect(callbacks.onClose).toHaveBeenCalled();
});
