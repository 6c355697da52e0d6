import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { call, signedInUser } from '@/e2e/support/caller';
import { startServer } from '@/e2e/support/server';
import { sendError } from './errors';
import { placeRoutes } from './places';

const app = fastify().setErrorHandler(sendError);
placeRoutes(app, { settings: { mode: 'serve' } } as never);

const search = (query) => app.inject({ url: '/places', query });
const names = async (query) => (await search(query)).json().map(({ name }) => name);

test('local mode gives the fixed list, to those who are signed in', async () => {
  const server = await startServer();
  const user = await signedInUser(server.url);
  const { body } = await user.send('GET', '/places?q=paris');
  expect(body).toContainEqual({ name: 'Paris, France', lat: 48.8534, lng: 2.3488 });
  expect((await user.send('GET', '/places?q=zurich')).body).toEqual(body);
  expect((await call(server.url, 'GET', '/places?q=paris')).status).toBe(401);
  await server.stop();
});

test('a town comes with its position', async () => {
  expect((await search({ q: 'sydney' })).json()[0]).toEqual({
    name: 'Sydney, Australia',
    lat: expect.closeTo(-33.868, 2),
    lng: expect.closeTo(151.207, 2),
  });
});

test.each([
  ['ZURICH', 'Zürich, Switzerland'],
  ['zu\u0308rich', 'Zürich, Switzerland'],
  [' ｐａｒｉｓ\n', 'Paris, France'],
  ['lodz', 'Łódź, Poland'],
  ['tromso', 'Tromsø, Norway'],
  ['giessen', 'Gießen, Germany'],
  ['sao paulo', 'São Paulo, Brazil'],
  ["xi'an", 'Xi’an, China'],
  ['saint louis mo', 'St. Louis, MO, United States'],
  ['lond', 'London, United Kingdom'],
  ['london, canada', 'London, Canada'],
  ['Paris, TX, United States', 'Paris, TX, United States'],
  ['new yor', 'New York City, NY, United States'],
  ['york', 'York, United Kingdom'],
  ['Austin, Texas', 'Austin, TX, United States'],
  ['London, UK', 'London, United Kingdom'],
  ['Toronto, Ontario', 'Toronto, Canada'],
  ['Boston USA', 'Boston, MA, United States'],
  ['London, Ontario', 'London, Canada'],
  ['Perth, Scotland', 'Perth, United Kingdom'],
  ['Richmond, Victoria', 'Richmond, Australia'],
  ['Portland, Maine', 'Portland, ME, United States'],
  ['Jackson, MI', 'Jackson, MI, United States'],
  ['New York, New York', 'New York City, NY, United States'],
  ['Pune, Maharashtra', 'Pune, India'],
  ['Cordoba, Andalusia, Spain', 'Córdoba, Spain'],
])('%j finds %s first', async (q, name) => {
  expect((await names({ q }))[0]).toBe(name);
});

test('with a position the nearest comes first, also across the date line', async () => {
  expect((await names({ q: 'paris', lat: '32.78', lng: '-96.8' }))[0]).toBe('Paris, TX, United States');
  expect((await names({ lat: '69.65', lng: '18.96' }))[0]).toBe('Tromsø, Norway');
  expect((await names({ lat: '-16.8', lng: '-179.99' }))[0]).toMatch(/Fiji$/);
});

test('results are few, and no two read the same', async () => {
  const found = await names({ q: 'san jose' });
  expect(new Set(found).size).toBe(6);
  expect(found).toHaveLength(6);
});

test.each(['', '.*', '%', 'qqqzzz', '👶'])('%j finds nothing', async (q) => {
  expect(await names({ q })).toEqual([]);
});

test.each([
  { lat: '91', lng: '0' },
  { lat: '5' },
  { lat: '', lng: '' },
  { lat: 'x', lng: '0' },
  { q: 'a'.repeat(201) },
])('%j is refused', async (query) => {
  expect((await search(query)).json().error.code).toBe('bad_request');
});
