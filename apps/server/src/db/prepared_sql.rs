//! Hand-written SQL that stays in the connection's prepared statement cache.
//!
//! `diesel::sql_query` prepares its statement on every call, which costs a round trip and a plan.

use std::marker::PhantomData;

use diesel::QueryResult;
use diesel::pg::Pg;
use diesel::query_builder::{AstPass, Query, QueryFragment, QueryId};
use diesel::query_dsl::RunQueryDslSupport;
use diesel::serialize::ToSql;
use diesel::sql_types::{HasSqlType, Untyped};

/// Starts a query with `$1`, `$2`, ... parameters, whose rows derive `QueryableByName`.
pub fn prepare_sql<'a>(sql: &'static str) -> PreparedSql<'a> {
    PreparedSql { sql, parameters: Vec::new() }
}

pub struct PreparedSql<'a> {
    sql: &'static str,
    parameters: Vec<Box<dyn QueryFragment<Pg> + Send + Sync + 'a>>,
}

impl<'a> PreparedSql<'a> {
    pub fn bind<SqlType, Value>(mut self, value: Value) -> Self
    where
        Pg: HasSqlType<SqlType>,
        SqlType: Send + Sync + 'a,
        Value: ToSql<SqlType, Pg> + Send + Sync + 'a,
    {
        self.parameters.push(Box::new(Parameter::<SqlType, Value>(value, PhantomData)));
        self
    }
}

impl QueryFragment<Pg> for PreparedSql<'_> {
    fn walk_ast<'b>(&'b self, mut pass: AstPass<'_, 'b, Pg>) -> QueryResult<()> {
        pass.push_sql(self.sql);
        self.parameters.iter().try_for_each(|parameter| parameter.walk_ast(pass.reborrow()))
    }
}

impl QueryId for PreparedSql<'_> {
    type QueryId = ();
    // Diesel then uses the SQL text as the cache key.
    const HAS_STATIC_QUERY_ID: bool = false;
}

impl Query for PreparedSql<'_> {
    type SqlType = Untyped;
}

impl RunQueryDslSupport for PreparedSql<'_> {}

struct Parameter<SqlType, Value>(Value, PhantomData<SqlType>);

impl<SqlType, Value> QueryFragment<Pg> for Parameter<SqlType, Value>
where
    Pg: HasSqlType<SqlType>,
    Value: ToSql<SqlType, Pg>,
{
    fn walk_ast<'b>(&'b self, mut pass: AstPass<'_, 'b, Pg>) -> QueryResult<()> {
        pass.push_bind_param_value_only::<SqlType, Value>(&self.0)
    }
}
