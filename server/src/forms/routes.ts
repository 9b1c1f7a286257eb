import { formEndpoints as endpoints } from '@hr-approval/core';

import { removeStoredFiles } from '../attachments/service';
import type { Api } from '../http/api';
import {
  correctForm,
  decideForm,
  decideForms,
  reassignForm,
  reassignmentCandidates,
  viewForm,
} from './decision-service';
import { createForm, deleteDraft, listFormTypes, previewForm, updateForm } from './draft-service';
import { listForms } from './list-service';

export function formRoutes(api: Api): void {
  api.route(endpoints.formTypes, listFormTypes);
  api.route(endpoints.list, (scope, { query }) => listForms(scope, query));
  api.route(endpoints.get, (scope, { params }) => viewForm(scope, params.id));
  api.route(endpoints.preview, (scope, { body }) => previewForm(scope, body));
  api.route(endpoints.create, (scope, { body }) => createForm(scope, body));
  api.route(endpoints.update, (scope, { params, body }) => updateForm(scope, params.id, body));
  api.route(endpoints.remove, async (scope, { params, query }) =>
    removeStoredFiles(scope, api.services.files, await deleteDraft(scope, params.id, query.version)),
  );
  api.route(endpoints.decide, (scope, { params, body }) => decideForm(scope, params.id, body));
  api.route(endpoints.decideMany, async (scope, { body }) => ({ items: await decideForms(scope, body.items) }));
  api.route(endpoints.candidates, (scope, { params, query }) => reassignmentCandidates(scope, params.id, query));
  api.route(endpoints.reassign, (scope, { params, body }) => reassignForm(scope, params.id, body));
  api.route(endpoints.correct, (scope, { params, body }) => correctForm(scope, params.id, body));
}
