DROP TABLE media_files, passkey_challenges, passkeys;
