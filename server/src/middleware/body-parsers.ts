import express from 'express';

// The largest valid POST /reply is about 180 kB, when every character is a \uXXXX escape.
const MAX_JSON_BYTES = 256 * 1024;
const MAX_FORM_BYTES = 16 * 1024;

export const parseJsonBody = express.json({ limit: MAX_JSON_BYTES });
export const parseFormBody = express.urlencoded({ limit: MAX_FORM_BYTES });
