import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as persons from './002-persons';
import * as billing from './003-billing';
import * as stories from './004-stories';
import * as media from './005-media';
import * as storyLinks from './006-story-links';
import * as signIn from './007-sign-in';
import * as invites from './008-invites';
import * as prompts from './009-prompts';
import * as attachments from './010-attachments';
import * as search from './011-search';
import * as gazetteer from './012-gazetteer';
import * as pipeline from './013-pipeline';
import * as exports from './014-exports';
import * as gedcom from './015-gedcom';
import * as uploads from './016-uploads';
import * as workerHeartbeats from './017-worker-heartbeats';
import * as maskedCopies from './018-masked-copies';
import * as quotedStories from './019-quoted-stories';
import * as fallbackPlans from './020-fallback-plans';
import * as partialRecordings from './021-partial-recordings';
import * as readColumns from './022-read-columns';

/** Applied in order of name. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-persons': persons,
  '003-billing': billing,
  '004-stories': stories,
  '005-media': media,
  '006-story-links': storyLinks,
  '007-sign-in': signIn,
  '008-invites': invites,
  '009-prompts': prompts,
  '010-attachments': attachments,
  '011-search': search,
  '012-gazetteer': gazetteer,
  '013-pipeline': pipeline,
  '014-exports': exports,
  '015-gedcom': gedcom,
  '016-uploads': uploads,
  '017-worker-heartbeats': workerHeartbeats,
  '018-masked-copies': maskedCopies,
  '019-quoted-stories': quotedStories,
  '020-fallback-plans': fallbackPlans,
  '021-partial-recordings': partialRecordings,
  '022-read-columns': readColumns,
};
