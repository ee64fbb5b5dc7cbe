import { Hono } from 'hono';
import { html } from 'hono/html';

export interface FakeDnsServer {
  routes: Hono;
  addTxtRecord: (name: string, value: string) => void;
  setFailing: (isFailing: boolean) => void;
}

/** Holds TXT records. Its root is a form that stands in for a registrar's DNS settings. */
export function createFakeDnsServer(): FakeDnsServer {
  const records: { name: string; value: string }[] = [];
  const routes = new Hono();
  let isFailing = false;

  routes.get('/txt/:name', (route) => {
    if (isFailing) return route.json([], 503);
    const values = records.filter(({ name }) => name === route.req.param('name')).map(({ value }) => value);
    return route.json(values, values.length > 0 ? 200 : 404);
  });

  routes.get('/', (route) =>
    route.html(
      html`<title>Fake DNS</title>
        <h1>TXT records</h1>
        ${records.map(({ name, value }) => html`<p><code>${name}</code> <code>${value}</code></p>`)}
        <form method="post">
          <label>Name <input name="name" required /></label>
          <label>Value <input name="value" required /></label>
          <button>Add</button>
        </form>`,
    ),
  );

  routes.post('/', async (route) => {
    const { name, value } = await route.req.parseBody();
    records.push({ name: String(name).trim(), value: String(value).trim() });
    return route.redirect(route.req.path, 303);
  });

  return {
    routes,
    addTxtRecord(name, value) {
      records.push({ name, value });
    },
    setFailing(shouldFail) {
      isFailing = shouldFail;
    },
  };
}
