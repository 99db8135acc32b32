import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServiceContext } from '@/contexts/ledger-context';
import { useToast } from '@/contexts/toast-context';
import type { Setting } from '@/schemas/setting';
import { getSetting, saveSetting } from '@/services/settings';

import { queryKeys } from './query-keys';

interface SettingState<Value> {
  /** The default value until `isLoaded`. */
  value: Value;
  isLoaded: boolean;
  /** Shows the value at once and stores it in the background. */
  setValue: (value: Value) => void;
  /** Like `setValue`, with a value that is computed from the current one. */
  updateValue: (getNewValue: (value: Value) => Value) => void;
}

export function useSetting<Value>(setting: Setting<Value>): SettingState<Value> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const { data = setting.defaultValue, isPending } = useQuery({
    queryKey: queryKeys.setting(setting.key),
    queryFn: () => getSetting(context, setting),
  });

  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(queryKeys.setting(setting.key), value);
      saveSetting(context, setting, value).catch(showError);
    },
    [context, queryClient, setting, showError],
  );

  const updateValue = useCallback(
    (getNewValue: (value: Value) => Value) => {
      const currentValue = queryClient.getQueryData<Value>(queryKeys.setting(setting.key));
      setValue(getNewValue(currentValue ?? setting.defaultValue));
    },
    [queryClient, setting, setValue],
  );

  return { value: data, isLoaded: !isPending, setValue, updateValue };
}
