import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../i18n';
import { useStack } from '../../navigation/routes';

export function SettingsButton(): ReactNode {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => stack.navigate('Settings')}
    />
  );
}
