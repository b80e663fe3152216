-- Both bodies encode {}.
INSERT INTO published_snapshot VALUES (
    '44136fa355b3678a1146ad16f7e8649e94fb4fc21fe77e8310c060f61caaff8a', '2026-08-01 00:10Z', false, 'v1', '{way-1,way-2}',
    100000, NULL, '\x1f8b0800000000000203abae050043bfa6a302000000', '\x8b00807b7d03'
);
INSERT INTO area_history VALUES ('dxb-downtown', '[{
    "metric": "PRICE_PER_SQFT", "bedroomCount": null, "aggregationLevel": "AREA",
    "points": [{"quarter": "2026-Q2", "valueAed": 2500, "sampleSize": 40}]
}]');
INSERT INTO building_history VALUES ('way-1', 'dxb-downtown', '[{
    "metric": "RENT", "bedroomCount": 1, "aggregationLevel": "BUILDING",
    "points": [{"quarter": "2026-Q2", "valueAed": 100000, "sampleSize": 12}]
}]'), ('way-2', 'dxb-downtown', '[]');
INSERT INTO daily_runs VALUES
    ('2026-08-01', 2, '2026-08-01 00:00Z', 'PUBLISHED', 'snapshot 44136fa355b3'),
    ('2026-08-02', 1, '2026-08-01 23:00Z', 'RUNNING', NULL);
