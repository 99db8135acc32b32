import { PlayerEditScreen } from './player-edit-screen';

export const playerScreens = { PlayerEdit: PlayerEditScreen };
