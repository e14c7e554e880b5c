const cors = {
  'Access-Control-Allow-Origin': '*',
  // The wildcard does not cover Authorization.
  'Access-Control-Allow-Headers': 'authorization, *',
  'Access-Control-Allow-Methods': 'POST',
};

export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Answers POST with the handler's result. What went wrong inside is logged, and not sent. */
export function serve(handle: (request: Request) => Promise<object>): void {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: cors });
    try {
      if (request.method !== 'POST') throw new Refusal(405, 'Use POST.');
      return Response.json(await handle(request), { headers: cors });
    } catch (error) {
      if (error instanceof Refusal)
        return Response.json({ error: error.message }, { status: error.status, headers: cors });
      console.error(error);
      return Response.json({ error: 'The request failed.' }, { status: 500, headers: cors });
    }
  });
}
