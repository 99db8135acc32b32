import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { gameFormSchema, type GameFormValues } from '@/schemas/game-form';

// Submits the values as typed, because the services parse them with the same schema.
const resolver = zodResolver(gameFormSchema, undefined, { raw: true });

export function useGameForm(defaultValues: GameFormValues): UseFormReturn<GameFormValues> {
  return useForm({ defaultValues, resolver });
}
