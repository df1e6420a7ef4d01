-- True when the user ended the membership, and false when staff did.
ALTER TABLE memberships ADD COLUMN has_left boolean NOT NULL DEFAULT false;
