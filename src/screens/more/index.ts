import { AboutScreen } from './about-screen';

export const moreScreens = { About: AboutScreen };
