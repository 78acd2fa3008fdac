import { Hono } from 'hono';

export const createPicturesApp = () => new Hono();
