import { AboutScreen } from './about-screen';
import { FeedbackReviewScreen } from './feedback-review-screen';
import { FeedbackScreen } from './feedback-screen';
import { LicenseScreen } from './license-screen';
import { LicensesScreen } from './licenses-screen';

export const moreScreens = {
  Feedback: FeedbackScreen,
  FeedbackReview: FeedbackReviewScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
  License: LicenseScreen,
};
