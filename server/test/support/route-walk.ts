import type { Endpoint } from '@hr-approval/core';

import { sampleInput } from './sample-input';

export const pdf = new Blob(['%PDF-1.4\n1 0 obj\n<<>>\nendobj\ntrailer\n<<>>\n%%EOF\n']);
export function uploadOf(file = pdf, name = 'sample.pdf') {
  const form = new FormData();
  form.set('file', file, name);
  return form;
}

const fixedValues = { year: 2027, month: '2027-04', cursor: '' };

/** Switches such as `?inbox=1` and `?mine=1` exclude each other. */
function oneSwitchAtATime(input) {
  const switches = Object.keys(input.query ?? {}).filter((name) => input.query[name] === '1');
  const allOff = { ...input.query, ...Object.fromEntries(switches.map((name) => [name, undefined])) };
  return switches.length > 1 ? switches.map((name) => ({ ...input, query: { ...allOff, [name]: '1' } })) : [input];
}

/** Valid requests about the company's real things: one for each id that could stand in the path. */
export function requestsAbout({ ids }, endpoint: Endpoint, withOptional = true) {
  const kind = /([\w-]+)\/:id/.exec(endpoint.path)?.[1];
  const pathIds = kind ? (ids[kind] ?? Object.values(ids).flat()) : [undefined];
  return pathIds.flatMap((pathId) => {
    const input = sampleInput(
      endpoint,
      (name, { format }) => {
        if (format !== 'uuid') return fixedValues[name];
        if (name === 'id' && pathId) return pathId;
        if (/formType/i.test(name)) return ids['form-types'][0];
        return ids[/form/i.test(name) ? 'forms' : /unit/i.test(name) ? 'units' : 'users'][0];
      },
      withOptional,
    );
    return endpoint.upload ? { ...input, form: uploadOf() } : oneSwitchAtATime(input);
  });
}

export async function answer(client, endpoint: Endpoint, input) {
  const response = await client.send(endpoint, input);
  const endless = response.headers.get('content-type')?.startsWith('text/event-stream');
  return { status: response.status, text: endless ? ((await response.body.cancel()) ?? '') : await response.text() };
}
