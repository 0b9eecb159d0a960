import { parentPages } from '../../support/portal-pages';
import { describePortalPages } from '../support/describe-portal-pages';

describePortalPages(parentPages.supportPlan);
