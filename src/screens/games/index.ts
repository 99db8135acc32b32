import { GameEditScreen } from './game-edit-screen';

export const gameScreens = { GameEdit: GameEditScreen };
