import { Hono } from 'hono';

export const createSellersApp = () => new Hono();
