import { Hono } from 'hono';

export const createGatewayApp = () => new Hono();
