import {z} from 'zod';

// The Content-Security-Policy forbids eval, which Zod otherwise tries when the first schema is created.
z.config({jitless: true});
