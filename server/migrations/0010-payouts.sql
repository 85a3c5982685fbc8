-- The one address at which a merchant can link an account right now. Asking again replaces it.
create table payout_links (
  merchant_id uuid primary key references merchants,
  token_hash bytea not null unique,
  expires_at timestamptz not null
);

create table payout_holds (
  merchant_id uuid primary key references merchants,
  external_ref text not null
);
