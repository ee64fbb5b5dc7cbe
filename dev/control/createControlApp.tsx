/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { findDocument, getCollection, listDocuments } from '../../functions/src/core/documents';
import type { DevAppConfig } from '../backend/appConfig';
import type { DevEnvironment } from '../backend/startBackend';
import type { Simulator } from '../simulator/startSimulator';
import type { StreamTestSender } from '../simulator/streamTestSender';
import { ControlPage } from './ControlPage';
import { createControlSettings } from './controlSettings';

interface ControlAppOptions {
  environment: DevEnvironment;
  sender: StreamTestSender;
  simulator: Simulator;
  appConfig: DevAppConfig;
  links: Record<string, string>;
}

/** Serves the control page of `npm run dev`, and the app's configuration. */
export function createControlApp({
  environment,
  sender,
  simulator,
  appConfig,
  links,
}: ControlAppOptions): Hono {
  const { context, fakes } = environment;
  const settings = createControlSettings(fakes, simulator);

  return new Hono()
    .get('/app-config', cors(), (route) => route.json(appConfig))
    .get('/', async (route) => {
      const broadcasts = await listDocuments(
        getCollection(context, 'broadcasts').where('state', 'in', ['live', 'scheduled']),
      );
      return route.html(
        <ControlPage
          links={links}
          broadcasts={broadcasts}
          isEncoderRunning={sender.isEncoderRunning()}
          settings={settings}
          fakes={fakes}
        />,
      );
    })
    .get('/mails/:mailIndex', (route) => {
      const mail = fakes.inbox.mails[Number(route.req.param('mailIndex'))];
      if (!mail) return route.notFound();
      return mail.html ? route.html(mail.html) : route.text(mail.text);
    })
    .post('/encoder/start/:broadcastId', async (route) => {
      const broadcast = await findDocument(context, 'broadcasts', route.req.param('broadcastId'));
      if (!broadcast) return route.notFound();
      await sender.startEncoder(broadcast);
      return route.redirect('/', 303);
    })
    .post('/encoder/stop', async (route) => {
      await sender.stopEncoder();
      return route.redirect('/', 303);
    })
    .post('/settings/:settingIndex', async (route) => {
      const setting = settings[Number(route.req.param('settingIndex'))];
      if (!setting) return route.notFound();
      setting.select(String((await route.req.parseBody()).choice));
      return route.redirect('/', 303);
    })
    .onError((error, route) => route.text(error.message, 500));
}
