import { peopleEndpoints as people } from '@hr-approval/core';

import type { Api } from '../http/api';
import { chartLevel, teamAbsences, teamLevel } from './chart-service';
import { countMailable, inviteByMail, invitePerson, resetPersonSignIn, withdrawInvitation } from './invitation-service';
import { movePeople, previewMove } from './move-service';
import { offboardPerson, planOffboarding } from './offboarding-service';
import { countPeople, createPerson, listPeople, readPerson, updatePerson } from './person-service';

export function peopleRoutes(api: Api): void {
  api.route(people.list, (scope, { query }) => listPeople(scope, query));
  api.route(people.counts, (scope, { query }) => countPeople(scope, query));
  api.route(people.get, (scope, { params }) => readPerson(scope, params.id));
  api.route(people.create, (scope, { body }) => createPerson(scope, body));
  api.route(people.update, (scope, { params, body }) => updatePerson(scope, params.id, body));
  api.route(people.previewMove, (scope, { body }) => previewMove(scope, body));
  api.route(people.move, (scope, { body }) => movePeople(scope, body));
  api.route(people.offboardingPlan, (scope, { params }) => planOffboarding(scope, params.id));
  api.route(people.offboard, (scope, { params, body }) => offboardPerson(scope, params.id, body));
  api.route(people.invite, (scope, { params }) => invitePerson(scope, params.id));
  api.route(people.mailable, (scope, { query }) => countMailable(scope, query));
  api.route(people.inviteByMail, (scope, { query }) => inviteByMail(scope, query));
  api.route(people.revokeInvitation, (scope, { params }) => withdrawInvitation(scope, params.id));
  api.route(people.resetSignIn, (scope, { params }) => resetPersonSignIn(scope, params.id));
  api.route(people.chart, (scope, { query }) => chartLevel(scope, query));
  api.route(people.team, (scope, { query }) => teamLevel(scope, query));
  api.route(people.teamAbsences, (scope, { query }) => teamAbsences(scope, query));
}
