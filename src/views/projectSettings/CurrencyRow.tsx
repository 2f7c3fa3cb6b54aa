import { CURRENCY_NAMES } from '../../utils/currencyNames';
import { useOverlay, ValueRow } from '../components';
import { useServices } from '../ServicesContext';

interface CurrencyRowProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyRow({ currency, onChange }: CurrencyRowProps) {
  const { locale } = useServices();
  const { showMenu } = useOverlay();

  async function openPicker() {
    const codes = new Set([locale.currency, currency, ...Object.keys(CURRENCY_NAMES)]);
    const newCurrency = await showMenu({
      title: 'Currency',
      message: 'Prices keep their figures. They are not converted.',
      options: [...codes].map(code => ({
        value: code,
        label: code,
        description: CURRENCY_NAMES[code],
      })),
      selectedValue: currency,
    });
    if (newCurrency !== null) onChange(newCurrency);
  }

  return <ValueRow label="Currency" value={currency} onPress={openPicker} />;
}
