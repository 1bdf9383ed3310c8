import { z } from 'zod';

const REQUIRED_MESSAGE = 'This is required';

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  switch (issue.code) {
    case 'invalid_type':
      return issue.expected === 'int' ? 'Enter a whole number' : REQUIRED_MESSAGE;
    case 'invalid_format':
      return issue.format === 'email' ? 'Enter a valid e-mail address' : undefined;
    case 'too_small':
      if (issue.origin === 'array') return 'Choose at least one';
      if (issue.origin === 'number') return `Enter ${issue.minimum} or more`;
      return issue.minimum === 1 ? REQUIRED_MESSAGE : `Use at least ${issue.minimum} characters`;
    case 'too_big':
      if (issue.origin === 'array') return `Choose at most ${issue.maximum}`;
      if (issue.origin === 'number') return `Enter ${issue.maximum} or less`;
      return `Use at most ${issue.maximum} characters`;
    default:
      return undefined;
  }
}

// The Content-Security-Policy forbids the eval that zod's JIT needs, so this must run before any schema is built.
z.config({ jitless: true, customError: describeIssue });
