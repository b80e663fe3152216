-- An active subscription, one with a voided order, and a refunded one whose account is deleted.
INSERT INTO purchase VALUES
    ('APPLE', '2000000000000001', 'burjlens.pro.yearly', '2026-08-01 08:00Z', '2026-08-01 08:01Z', '2100-01-01 00:00Z',
        '2100-01-17 00:00Z', NULL, false, 'a0000000-0000-4000-8000-000000000001'),
    ('GOOGLE', 'token-1', 'burjlens.investor.monthly', '2026-08-01 08:00Z', '2026-08-01 08:00Z', '2100-01-01 00:00Z',
        NULL, 'GPA.1', true, 'a0000000-0000-4000-8000-000000000001'),
    ('APPLE', '2000000000000002', 'burjlens.pro.monthly', '2026-08-01 08:00Z', '2026-08-02 08:00Z', NULL,
        NULL, NULL, false, NULL);
INSERT INTO play_revocation VALUES ('GPA.1');
